export interface ExportFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

const MIME_TYPES = { csv: 'text/csv', ics: 'text/calendar', json: 'application/json' } as const;
const MAX_TITLE_LENGTH = 50;

/** `title` can be the user's text, so characters that a file system refuses are replaced. */
export function buildExportFile(
  title: string,
  date: string,
  extension: keyof typeof MIME_TYPES,
  text: string,
): ExportFile {
  const safeTitle = [...title.replace(/[\0- "#%*./:<>?\\|]+/g, '-')].slice(0, MAX_TITLE_LENGTH).join('');
  return { name: `${safeTitle}-${date}.${extension}`, mimeType: MIME_TYPES[extension], text };
}
