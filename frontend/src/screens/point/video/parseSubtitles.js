import { WebVTTParser } from 'webvtt-parser';

// The parser's default table lacks the semicolons and leaves them in the text.
const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&nbsp;': '\u00A0', '&lrm;': '\u200E', '&rlm;': '\u200F' };

function getPlainText(node) {
  return node.type === 'text' ? node.value : (node.children ?? []).map(getPlainText).join('');
}

/** Returns WebVTT cues as { startSeconds, endSeconds, text }, without markup. */
export function parseSubtitles(webVtt) {
  const { cues } = new WebVTTParser(ENTITIES).parse(webVtt);
  return cues.map((cue) => ({ startSeconds: cue.startTime, endSeconds: cue.endTime, text: getPlainText(cue.tree) }));
}

export function getSubtitleText(cues, positionSeconds) {
  return cues
    .filter(({ startSeconds, endSeconds }) => startSeconds <= positionSeconds && positionSeconds < endSeconds)
    .map((cue) => cue.text)
    .join('\n');
}
