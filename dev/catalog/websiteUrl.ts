export function getWebsiteUrl(campName: string): string {
  return `https://example.com/${campName.toLowerCase().replace(/[^a-z0-9]+/g, '-')}`;
}
