import { router } from "expo-router";

export function openProduct(productId: string): void {
  router.push({ pathname: "/products/[id]", params: { id: productId } });
}

export function openProductPicker(): void {
  router.navigate("/add-products");
}
