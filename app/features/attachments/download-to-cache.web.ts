export async function downloadToCache(url: string, name: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download of ${name} failed with status ${response.status}`);
  return URL.createObjectURL(await response.blob());
}
