export function saveFile(url: string, name: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = url;
  anchor.download = name;
  anchor.click();
  return Promise.resolve();
}
