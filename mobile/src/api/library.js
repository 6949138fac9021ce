/** Each kind's stamp, or null if none has changed since `etag`. */
export async function fetchStamps(http, etag) {
  const { status, headers, data } = await http.request({ url: '/library', headers: { 'If-None-Match': etag } });
  return status === 304 ? null : { etag: headers.etag, stamps: data.stamps };
}

export const fetchShelf = (http, kind) => http.get(`/${kind}`, null, { timeout: 60_000 });
