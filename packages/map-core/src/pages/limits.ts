/** The bounds of a page, for the builder's forms and for the server. */
export const PAGE_LIMITS = {
  blockCount: 20,
  /** Photos, services, contacts or links in one block. */
  itemCount: 12,
  titleLength: 80,
  textLength: 3000,
  descriptionLength: 300,
  priceLength: 40,
  addressLength: 500,
};
