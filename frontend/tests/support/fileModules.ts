/** Stand-ins for expo-file-system and expo-print that share one cache directory. */

/** The content of each file, by URI. */
export const cachedFiles = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

class Directory extends Entry {
  get exists() {
    return this.listFileUris().length > 0;
  }
  listFileUris() {
    return [...cachedFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  create() {}
  delete() {
    this.listFileUris().forEach((uri) => cachedFiles.delete(uri));
  }
}

class File extends Entry {
  static downloadFileAsync = jest.fn();
  write(content, { encoding = 'utf8' } = {}) {
    cachedFiles.set(this.uri, Buffer.from(content, encoding).toString());
  }
  open() {
    const bytes = Buffer.from(cachedFiles.get(this.uri));
    return { readBytes: (length) => bytes.subarray(0, length), close() {} };
  }
}

export const fileSystem = { Directory, File, FileMode: {}, Paths: { cache: 'cache' } };

export const print = {
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async ({ html, base64 }) => {
    const uri = 'cache/Print/1.pdf';
    const content = `%PDF${html}`;
    cachedFiles.set(uri, content);
    return { uri, base64: base64 ? Buffer.from(content).toString('base64') : undefined };
  }),
};
