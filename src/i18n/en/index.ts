export { common } from './common';
export { auth } from './auth';
export { profile } from './profile';
