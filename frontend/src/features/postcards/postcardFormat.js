export const POSTCARD_SIZE = { width: 1800, height: 1200 };
export const POSTCARD_ASPECT_RATIO = POSTCARD_SIZE.width / POSTCARD_SIZE.height;
export const TEMPLATE_IDS = ['classic', 'meander', 'minimal'];
