/** The phone's files, by path. Downloads are real requests. */
export const files = new Map<string, Buffer>();

const under = (folder: string) => [...files.keys()].filter(path => path.startsWith(folder));

export default {
  config: ({path}) => ({
    async fetch(method, url, headers) {
      const response = await globalThis.fetch(url, {method, headers});
      files.set(path, Buffer.from(await response.arrayBuffer()));
      return {info: () => ({status: response.status})};
    },
  }),
  fs: {
    dirs: {CacheDir: '/cache'},
    exists: async path => under(path).length > 0,
    unlink: async path => under(path).forEach(each => files.delete(each)),
    readFile: async path => String(files.get(path)),
    writeFile: async (path, text) => files.set(path, Buffer.from(text)),
  },
};
