export function ShelfSeeder() {
  return null;
}
