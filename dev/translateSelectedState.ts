// React Native reports a button's selection with `aria-selected`. react-native-web copies that
// attribute to the DOM, where ARIA expresses the same state of a button as `aria-pressed`.
function translateSelectedState(): void {
  for (const button of document.querySelectorAll('[role=button][aria-selected]')) {
    button.ariaPressed = button.ariaSelected;
    button.removeAttribute('aria-selected');
  }
}

new MutationObserver(translateSelectedState).observe(document.body, {
  subtree: true,
  childList: true,
  attributeFilter: ['aria-selected'],
});
