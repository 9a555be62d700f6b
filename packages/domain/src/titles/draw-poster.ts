import { htmlEscape } from 'escape-goat';

const MAX_LINE_LENGTH = 11;
const MAX_LINE_COUNT = 5;

function wrapTitle(title: string): string[] {
  const lines: string[] = [];
  for (const word of title.match(/[^\s\p{Cc}]{1,14}/gu) ?? []) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && extendedLine.length <= MAX_LINE_LENGTH) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines.length > MAX_LINE_COUNT ? [...lines.slice(0, MAX_LINE_COUNT - 1), '…'] : lines;
}

/** Returns an SVG poster for a title that has no artwork. The same title always gets the same colours. */
export function drawPoster({ title, year }: { title: string; year: string }): string {
  const hash = [...title].reduce((total, character) => (total * 31 + character.charCodeAt(0)) % 100_003, 7);
  const hue = hash % 360;
  const lines = wrapTitle(title);
  const fontSize = Math.min(34, Math.floor(275 / Math.max(1, ...lines.map((line) => line.length))));
  const titleElements = lines.map(
    (line, index) =>
      `<text x="16" y="${250 - (lines.length - 1 - index) * (fontSize + 3)}">${htmlEscape(line)}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="300" viewBox="0 0 200 300">
<rect width="200" height="300" fill="hsl(${hue}, 42%, 22%)"/>
<circle cx="${60 + (hash % 110)}" cy="${40 + (hash % 47)}" r="${56 + (hash % 31)}" fill="hsl(${(hue + 35) % 360}, 52%, 36%)"/>
<g fill="#fff" font-family="Helvetica, Roboto, Arial, sans-serif">
<g font-size="${fontSize}" font-weight="700">${titleElements.join('')}</g>
<text x="16" y="280" font-size="17" opacity="0.8">${htmlEscape(year)}</text>
</g>
</svg>`;
}
