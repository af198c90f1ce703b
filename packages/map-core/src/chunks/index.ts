export * from './corridor';
export * from './coverage';
export * from './deviceTables';
export * from './format';
export * from './outline';
export * from './registry';
export * from './sqlite';
export * from './tileTree';
