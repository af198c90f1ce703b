export * from './categories';
export {
  CATEGORY_GROUPS,
  type CategoryDefinition,
  type CategoryGroup,
  type CategoryIcon,
} from './defineCategory';
export * from './findCategory';
