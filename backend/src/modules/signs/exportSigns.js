import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { PDFDocument } from 'pdfkit';
import { InputError, InvalidContentError } from '../../common/errors.js';
import { readSource } from '../publishing/source/readSource.js';
import { drawSign } from './drawSign.js';
import { FONT_PATHS } from './fonts.js';

function renderSigns(site) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: FONT_PATHS.sans,
    info: { Title: `${site.names.en}: Meandros signs` },
  });
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) pdf.registerFont(name, fontPath);

  for (const point of site.points) {
    try {
      drawSign(pdf, site, point);
    } catch (error) {
      throw error instanceof InputError ? new InputError(`Point ${point.code}: ${error.message}`) : error;
    }
  }
  pdf.end();
  return buffer(pdf);
}

/** Writes a PDF with one page for each point of a site, in the order of their codes. */
export async function exportSigns({ sourceDirectory, slug, outputPath }) {
  if (path.extname(outputPath).toLowerCase() !== '.pdf')
    throw new InputError(`--output must name a .pdf file: ${outputPath}`);

  const { sites, problems } = await readSource(sourceDirectory);
  if (problems.length > 0) throw new InvalidContentError(problems);

  const site = sites.find((candidate) => candidate.slug === slug);
  if (!site)
    throw new InputError(
      `Unknown site "${slug}". The sites are: ${sites.map((candidate) => candidate.slug).join(', ')}.`,
    );
  if (site.points.length === 0) throw new InputError(`The site "${slug}" has no points.`);

  const pdfBytes = await renderSigns(site);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, pdfBytes);
  return { signCount: site.points.length };
}
