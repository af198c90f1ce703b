export const people = {
  errors: { page_full: 'The page is full. Delete a block to add another.' },
};
