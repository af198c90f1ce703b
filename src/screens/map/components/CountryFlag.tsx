import * as flags from 'country-flag-icons/string/3x2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { defineStyles } from '../../../styles';

const FLAG_SVGS: Record<string, string | undefined> = flags;

export function CountryFlag({
  countryCode,
  width,
}: {
  countryCode: string;
  width: number;
}): ReactElement {
  const styles = useStyles();
  const height = (width * 2) / 3;
  return (
    <View aria-hidden style={styles.flag}>
      <View style={{ width, height }}>
        <SvgXml
          xml={FLAG_SVGS[countryCode] ?? null}
          width={width}
          height={height}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  flag: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
