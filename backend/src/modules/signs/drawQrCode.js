import QRCode from 'qrcode';

/** Draws the code as one vector shape, so no seams show between modules. Level Q survives 25% of wear. */
export function drawQrCode(pdf, payload, { x, y, size, color }) {
  const { modules } = QRCode.create(payload, { errorCorrectionLevel: 'Q' });

  pdf
    .save()
    .translate(x, y)
    .scale(size / modules.size);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) pdf.rect(column, row, 1, 1);
    }
  }
  pdf.fill(color).restore();
}
