import type { Names } from '@okolo/map-core/names';

/** The translations of each street name, for addresses, which name their street in one language only. */
export class StreetNameIndex {
  private readonly namesByLocalName = new Map<string, Names>();
  private readonly localNamesByTranslation = new Map<string, string>();

  addStreet(nameLocal: string, names: Names): void {
    this.namesByLocalName.set(nameLocal, {
      ...names,
      ...this.namesByLocalName.get(nameLocal),
    });
    for (const translation of Object.values(names)) {
      this.localNamesByTranslation.set(translation, nameLocal);
    }
  }

  /** `name` may be a translation, in which case `street` is the local name. */
  resolveStreet(name: string): { street: string; streetNames: Names } {
    const street = this.namesByLocalName.has(name)
      ? name
      : (this.localNamesByTranslation.get(name) ?? name);
    return { street, streetNames: this.namesByLocalName.get(street) ?? {} };
  }
}
