export * from './aisles.ts';
export * from './commands.ts';
export * from './entities.ts';
export * from './ingredients.ts';
export * from './parse-item.ts';
export * from './product-key.ts';
export * from './products.ts';
export * from './queries.ts';
export { sumQuantities } from './quantity.ts';
