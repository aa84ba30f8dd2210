import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { normalizeSvg } from '../src/modules/publishing/plans/normalizeSvg.js';
import { parseOnPhone } from './support/parseOnPhone.js';
import { assertProblem, createPublishedProject, readFixture } from './support/project.js';

const ILLUSTRATOR_PLAN = String(readFixture('illustrator.svg'));
const INKSCAPE_PLAN = String(readFixture('inkscape.svg'));
const FLOORS = { 'delphi/floors.csv': 'id,plan_file,label_en\nground,plan.svg,Ground' };

const createPlan = (body) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10">${body}</svg>`;
const findComponents = (svg, name) =>
  parseOnPhone(normalizeSvg(svg)).components.filter((component) => component.name === name);
const renderPixels = (svg) => sharp(Buffer.from(svg)).raw().toBuffer();

test('react-native-svg draws nothing of the Illustrator plan as exported', () => {
  assert.deepEqual(parseOnPhone(ILLUSTRATOR_PLAN.replace(/<!DOCTYPE[^]*?\]>/, '')).components, []);
});

test('react-native-svg draws the published Illustrator plan in its class colours', async () => {
  const project = await createPublishedProject({ ...FLOORS, 'delphi/plan.svg': ILLUSTRATOR_PLAN });
  const { components } = parseOnPhone(String(project.readFile(project.readDetails().floors[0].planKey)));
  const rooms = components.filter(({ name, props }) => name === 'Rect' && props.width === 80);

  assert.deepEqual(
    rooms.map(({ props }) => [props.fill, props.stroke, props.strokeWidth]),
    [
      ['#E5E6E8', '#333333', 2],
      ['#ED1C24', '#333333', 2],
    ],
  );
});

for (const [editorName, plan] of Object.entries({ Illustrator: ILLUSTRATOR_PLAN, Inkscape: INKSCAPE_PLAN })) {
  test(`a plan from ${editorName} renders the same pixels after normalisation`, async () => {
    assert.ok((await renderPixels(normalizeSvg(plan))).equals(await renderPixels(plan)));
  });
}

test('an inline style wins over a class, and a class over an attribute', () => {
  const plan = createPlan('<style>.a{fill:red;stroke:red}</style><rect class="a" fill="blue" style="stroke:green"/>');

  assert.deepEqual(findComponents(plan, 'Rect')[0].props, { fill: 'red', stroke: 'green' });
});

test('a style declaration without a colon is ignored', () => {
  assert.deepEqual(findComponents(createPlan('<rect style="fill:red;broken"/>'), 'Rect')[0].props, { fill: 'red' });
});

test('the font shorthand becomes attributes', () => {
  const [{ props }] = findComponents(
    createPlan('<text style="font: bold 14px &quot;Open Sans&quot;">Hall</text>'),
    'Text',
  );

  assert.deepEqual(props, { fontStyle: 'normal', fontWeight: 'bold', fontSize: '14px', fontFamily: 'Open Sans' });
});

for (const [source, expectedText] of [
  ['Caf&#233; &amp; shop', 'Café & shop'],
  ['&lt;script&gt; ]]&gt; "A"', '<script> ]]> "A"'],
  ['\n    Room\n    12\n  ', 'Room 12'],
]) {
  test(`the label ${JSON.stringify(source)} reaches the phone as ${expectedText}`, () => {
    assert.equal(findComponents(createPlan(`<text>${source}</text>`), 'Text')[0].text, expectedText);
  });
}

test('a gradient gets the stops that it inherits', () => {
  const { components } = parseOnPhone(normalizeSvg(INKSCAPE_PLAN));
  const gradientIndex = components.findIndex(({ props }) => props.id === 'hall');

  assert.deepEqual(
    components.slice(gradientIndex + 1, gradientIndex + 3).map(({ props }) => props.stopColor),
    ['#e0b64a', '#4c3100'],
  );
});

test('the viewBox replaces the width and height', () => {
  assert.deepEqual(parseOnPhone(normalizeSvg(INKSCAPE_PLAN)).rootProps, {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: '0 0 200 100',
  });
});

const UNSAFE_BODIES = {
  'a script': '<script>run()</script><rect/>',
  'an event handler': '<rect onclick="run()"/>',
  'a link': '<a href="javascript:run()"><rect/></a>',
  'a linked image': '<image href="https://example.org/a.png"/><rect/>',
  'an external use': '<use href="https://example.org/a.svg#b"/><rect/>',
  'an external paint': '<rect fill="url(https://example.org/a.svg#b)"/>',
  'an imported style sheet': '<style>@import "https://example.org/a.css";</style><rect/>',
  'an animation': '<rect><set attributeName="onclick" to="run()"/></rect>',
  'embedded HTML': '<foreignObject><iframe src="https://example.org"/></foreignObject><rect/>',
};

for (const [description, body] of Object.entries(UNSAFE_BODIES)) {
  test(`removes ${description} and keeps the drawing`, () => {
    assert.equal(normalizeSvg(createPlan(body)).replace(/<\/?g>/g, ''), createPlan('<rect/>'));
  });
}

test('keeps an embedded PNG', () => {
  const plan = createPlan('<image href="data:image/png;base64,AAAA\n  BBBB"/>');

  assert.equal(findComponents(plan, 'Image')[0].props.href, 'data:image/png;base64,AAAABBBB');
});

test('reports a plan without dimensions', () =>
  assertProblem(
    { ...FLOORS, 'delphi/plan.svg': '<svg width="100%"/>' },
    ['delphi/floors.csv', 2, 'plan_file'],
    /no valid viewBox/,
  ));

test('reports a truncated plan', () =>
  assertProblem(
    { ...FLOORS, 'delphi/plan.svg': INKSCAPE_PLAN.slice(0, -30) },
    ['delphi/floors.csv', 2, 'plan_file'],
    /not valid SVG/,
  ));
