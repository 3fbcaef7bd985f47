import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/Button';
import { Fill, Row } from '../../ui/layout';
import { Rosette } from '../../ui/Rosette';
import { type StepName, Steps } from '../../ui/Steps';
import { Heading, Text } from '../../ui/Text';
import { MAX_WIDTH, SPACE, useColors } from '../../ui/theme';
import { goBack } from './navigation';

export interface CoverProps {
  title: string;
  step?: StepName;
  /** Only Home has one. It has a larger cover, and no way back. */
  motto?: string;
  corner?: ReactNode;
}

export function Cover({ title, step, motto, corner }: CoverProps) {
  const colors = useColors();
  const isHome = motto !== undefined;
  return (
    <SafeAreaView
      role="banner"
      edges={['top', 'left', 'right']}
      style={[styles.cover, { backgroundColor: colors.cover }]}
    >
      <View style={styles.ornament}>
        <Rosette size={280} color={colors.foil} petals={14} strands={6} inner={26} />
      </View>
      <View style={styles.content}>
        <Row gap="xs" style={isHome ? styles.home : styles.bar}>
          {!isHome && <IconButton label="رجوع" icon="back" color="onCover" onPress={goBack} />}
          <Fill>
            <Heading
              level={1}
              variant={isHome ? 'display' : 'title'}
              color={isHome ? 'foil' : 'onCover'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Heading>
            {isHome && (
              <Text color="onCover" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {motto}
              </Text>
            )}
          </Fill>
          {corner}
        </Row>
        {step && <Steps current={step} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  ornament: { position: 'absolute', end: -90, top: -110, opacity: 0.2, pointerEvents: 'none' },
  content: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  bar: { padding: SPACE.xs },
  home: { alignItems: 'flex-start', paddingStart: SPACE.l, paddingEnd: SPACE.xs, paddingVertical: SPACE.xl },
});
