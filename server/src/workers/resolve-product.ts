export { resolveProduct as default } from '@warranty-garage/domain/products/resolve/resolve-product';
