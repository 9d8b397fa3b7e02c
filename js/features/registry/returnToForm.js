/** Closes the search or scan screen of `route`, and hands `productSelection` to the form's `useProductSelection`. */
export function returnToForm(navigation, route, productSelection) {
  navigation.popTo(route.params.formRouteName, {productSelection}, {merge: true});
}
