export async function dragPriceThumb(page, name, distancePx) {
  const thumb = page.getByRole('slider', { name });
  await thumb.hover();
  const { x, y, width, height } = await thumb.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distancePx, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
