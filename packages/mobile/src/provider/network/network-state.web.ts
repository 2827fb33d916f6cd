export function watchNetwork(listener: (online: boolean) => void): () => void {
  const tell = () => listener(navigator.onLine);
  const watching = new AbortController();
  addEventListener('online', tell, { signal: watching.signal });
  addEventListener('offline', tell, { signal: watching.signal });
  tell();
  return () => watching.abort();
}
