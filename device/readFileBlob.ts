/** A Blob backed by native memory. `fetch(uri).blob()` would copy the file into the JavaScript heap. */
export function readFileBlob(uri: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("GET", uri);
    request.responseType = "blob";
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`reading the file at uri ${uri} failed`));
    request.send();
  });
}
