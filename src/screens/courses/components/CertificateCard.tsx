import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import type { Certificate } from '../../../api/courses';
import { AppText, Icon } from '../../../components/common';
import { useLanguage } from '../../../config/settings';
import { defineStyles, radius, spacing, useTheme } from '../../../styles';

const SEAL_SIZE = 132;
const ROSETTE_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 15);

function Seal(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.seal}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SEAL_SIZE} height={SEAL_SIZE} viewBox="-50 -50 100 100">
          {ROSETTE_ANGLES_DEG.map(angle => (
            <Ellipse
              key={angle}
              rx={49}
              ry={29}
              transform={`rotate(${angle})`}
              fill="none"
              stroke={colors.inversePrimary}
              strokeWidth={0.4}
              opacity={0.7}
            />
          ))}
          <Circle r={25} fill={colors.inversePrimary} />
        </Svg>
      </View>
      <View>
        <Icon name="ribbon" size={34} color="onInversePrimary" />
      </View>
    </View>
  );
}

function Fact({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <AppText variant="caption" color="onInverseSurfaceVariant" isCentered>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onInverseSurface" isCentered>
        {value}
      </AppText>
    </View>
  );
}

export function CertificateCard({
  certificate,
}: {
  certificate: Certificate;
}): ReactElement {
  const { t } = useTranslation('courses');
  const styles = useStyles();
  const language = useLanguage();
  // UTC, so that the date equals the one on the verification page.
  const issueDate = new Date(certificate.issuedAt).toLocaleDateString(
    language,
    { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' },
  );
  return (
    <View style={styles.card}>
      <View style={styles.frame}>
        <Seal />
        <AppText
          variant="captionStrong"
          color="inversePrimary"
          isCentered
          style={styles.kicker}
        >
          {t('certificate.heading')}
        </AppText>
        <AppText variant="display" color="onInverseSurface" isCentered>
          {certificate.holderName}
        </AppText>
        <AppText color="onInverseSurfaceVariant" isCentered>
          {t('certificate.statement')}
        </AppText>
        <AppText variant="title" color="onInverseSurface" isCentered>
          {certificate.courseTitle}
        </AppText>
        <View style={styles.facts}>
          <Fact
            label={t('certificate.issuer')}
            value={certificate.issuerName}
          />
          <Fact label={t('certificate.date')} value={issueDate} />
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    padding: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverseSurface,
  },
  frame: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    borderRadius: radius.image,
    borderWidth: 1,
    borderColor: colors.inversePrimary,
  },
  seal: {
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  kicker: {
    marginVertical: spacing.sm,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  facts: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.inverseOutline,
  },
  fact: { flex: 1 },
}));
