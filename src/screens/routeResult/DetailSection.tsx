import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

interface DetailSectionProps {
  title: string;
  /** A badge or a control beside the title. */
  accessory?: ReactNode;
  /** Small print under the content. */
  footnote?: string;
  children?: ReactNode;
}

export function DetailSection({ title, accessory, footnote, children }: DetailSectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row gap="sm" isWrapping style={styles.heading}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
      {footnote !== undefined && (
        <Text variant="footnote" color="textSecondary">
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
