export const SLOT_ICONS = {morning: 'weather-sunset', afternoon: 'white-balance-sunny', evening: 'weather-night'};

export const HOME_PRODUCT_ICON = 'lotion-outline';

const CATEGORY_ICONS = {
  cleanser: 'chart-bubble',
  toner: 'bottle-tonic-outline',
  serum: 'eyedropper',
  acid: 'flask-outline',
  eyeCare: 'eye-outline',
  moisturizer: 'water-outline',
  sunscreen: 'shield-sun-outline',
  mask: 'face-woman-shimmer-outline',
};

export function getCategoryIcon(category) {
  return Object.keys(CATEGORY_ICONS).includes(category) ? CATEGORY_ICONS[category] : HOME_PRODUCT_ICON;
}
