/** A version 4 UUID from Math.random, because Hermes and pages on plain HTTP lack randomUUID. */
export function createMemoryId(): string {
  const createHexDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, createHexDigit);
}
