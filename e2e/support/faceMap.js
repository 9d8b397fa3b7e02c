import {lightColors} from '../../js/theme/colors';

/** Returns the shading level of each region that the open map shades, by region id. */
export async function readShadedRegions(page) {
  const diagram = page.getByRole('img', {name: /^Mapa do rosto/});
  await diagram.waitFor();
  const fills = await diagram
    .getByTestId(/^region-/)
    .evaluateAll((paths) => paths.map((path) => [path.dataset.testid, path.getAttribute('fill')]));
  const levels = fills.map(([testId, fill]) => [testId.replace('region-', ''), lightColors.shading.indexOf(fill)]);
  return Object.fromEntries(levels.filter(([, level]) => level !== 0));
}
