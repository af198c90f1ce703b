export const people = {
  errors: {
    page_full: 'Страница заполнена. Удалите блок, чтобы добавить новый.',
  },
};
