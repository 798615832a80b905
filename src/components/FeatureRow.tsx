import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** An icon tile beside a title and a paragraph. */
export function FeatureRow({ icon, title, text }: FeatureRowProps): ReactElement {
  return (
    <Row gap="lg" style={styles.row}>
      <IconTile icon={icon} />
      <Column isFlexible gap="xxs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="subhead" color="textSecondary">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
