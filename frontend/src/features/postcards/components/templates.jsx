import { StyleSheet, View } from 'react-native';
import { Scrim } from '../../../components/Scrim';
import { colors, fonts } from '../../../theme';
import { CardCaption, CardCredit, CardSiteName } from './CardText';
import { MeanderBand } from './MeanderBand';

// Every length is a multiple of unit, a 360th of the card's width. A longer caption takes its room from the image.

function ClassicTemplate({ card, image, unit }) {
  return (
    <View style={[styles.fill, { padding: 10 * unit }]}>
      <View style={styles.window}>{image}</View>
      <View style={{ paddingTop: 7 * unit, paddingHorizontal: 2 * unit, gap: unit }}>
        <CardCaption caption={card.caption} fontSize={16 * unit} color="text" />
        <View style={[styles.byline, { gap: 8 * unit }]}>
          <CardSiteName siteName={card.siteName} unit={unit} color="danger" style={styles.shrink} />
          <CardCredit credit={card.imageCredit} unit={unit} color="textMuted" style={styles.credit} />
        </View>
      </View>
    </View>
  );
}

function MeanderTemplate({ card, image, unit, width }) {
  return (
    <>
      <View style={StyleSheet.absoluteFill}>{image}</View>
      <MeanderBand width={width} />
      <Scrim
        style={{
          marginTop: 'auto',
          marginBottom: -unit,
          paddingTop: 36 * unit,
          paddingHorizontal: 16 * unit,
          paddingBottom: 11 * unit,
          gap: unit,
        }}
      >
        <CardCaption caption={card.caption} fontSize={20 * unit} fontFamily={fonts.serifBold} color="textInverse" />
        <View style={[styles.byline, { gap: 8 * unit }]}>
          <CardSiteName siteName={card.siteName} unit={unit} color="accent" style={styles.shrink} />
          <CardCredit credit={card.imageCredit} unit={unit} color="textInverseMuted" style={styles.credit} />
        </View>
      </Scrim>
      <MeanderBand width={width} />
    </>
  );
}

function MinimalTemplate({ card, image, unit }) {
  return (
    <>
      <View style={StyleSheet.absoluteFill}>{image}</View>
      <Scrim
        style={{
          marginTop: 'auto',
          paddingTop: 40 * unit,
          paddingHorizontal: 24 * unit,
          paddingBottom: 16 * unit,
          gap: unit,
        }}
      >
        <CardCaption caption={card.caption} fontSize={18 * unit} color="textInverse" style={styles.centered} />
        <CardSiteName siteName={card.siteName} unit={unit} color="textInverse" style={styles.centered} />
        <CardCredit credit={card.imageCredit} unit={unit} color="textInverseMuted" style={styles.centered} />
      </Scrim>
      <View style={[StyleSheet.absoluteFill, styles.hairline, { margin: 9 * unit, borderWidth: unit }]} />
    </>
  );
}

export const TEMPLATES = { classic: ClassicTemplate, meander: MeanderTemplate, minimal: MinimalTemplate };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  byline: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  credit: { maxWidth: '45%', textAlign: 'right' },
  centered: { textAlign: 'center' },
  hairline: { borderColor: colors.textInverse },
});
