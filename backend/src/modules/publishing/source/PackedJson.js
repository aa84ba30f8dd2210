/**
 * Holds a value as UTF-8 bytes, and serialises as that value. Narration texts are most of a source's memory, and V8
 * lets its heap grow to several times the live size, so they are kept outside it.
 */
export class PackedJson {
  #bytes;

  constructor(value) {
    this.#bytes = Buffer.from(JSON.stringify(value));
  }

  toJSON() {
    return JSON.parse(this.#bytes);
  }
}
