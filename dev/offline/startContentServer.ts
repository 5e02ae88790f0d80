export async function startContentServer(port: number): Promise<string> {
  return `http://127.0.0.1:${port}`;
}
