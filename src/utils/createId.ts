export { nanoid as createId } from 'nanoid/non-secure';
