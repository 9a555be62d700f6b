export function getWebAppUrl(): string {
  return location.origin;
}
