export function toSnakeCase(identifier: string): string {
  return identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function toCamelCase(identifier: string): string {
  return identifier.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
}
