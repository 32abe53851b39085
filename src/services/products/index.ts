export type ProductServices = object;

export function createProductServices(): ProductServices {
  return {};
}
