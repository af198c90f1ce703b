export * from './coverage';
export * from './deviceTables';
export * from './format';
export * from './registry';
export * from './sqlite';
