// The editor's scrolling body: a virtualised, reorderable list of lines between header and footer.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Columns, Row } from '@/components/Row';
import { KeyboardScrollView } from '@/components/ScreenScrollView';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { DRAG_DELAY_MS, QuoteLineRow } from './QuoteLineRow';
import { useLineActions } from './useLineActions';

// The list's own pan gesture would compete with scrolling and with the fields, so it starts only
// in the column of drag handles, and only after the handle's long press has begun the drag.
function createDragGesture() {
  return Gesture.Pan()
    .hitSlop({ right: 0, width: spacing.lg + MIN_TOUCH_SIZE })
    .activateAfterLongPress(DRAG_DELAY_MS + 20);
}

function renderScrollView(props) {
  return <KeyboardScrollView {...props} />;
}

export function QuoteLineList({ quoteForm, header, footer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lines, currency } = quoteForm.form.values;
  const { addLine, addItems, addPhotos, editLine, moveLine } = useLineActions(quoteForm);

  const [dragGesture] = useState(createDragGesture);

  const renderLine = useCallback(
    ({ item: line, index }) => (
      <QuoteLineRow
        line={line}
        index={index}
        currency={currency}
        onEdit={editLine}
        onMove={moveLine}
      />
    ),
    [currency, editLine, moveLine],
  );

  return (
    <ReorderableList
      data={lines}
      keyExtractor={(line) => line.id}
      renderItem={renderLine}
      onReorder={({ from, to }) => moveLine(from, to)}
      panGesture={dragGesture}
      renderScrollComponent={renderScrollView}
      initialNumToRender={20}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.cardTop} />
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <Card style={styles.cardBottom}>
            {lines.length === 0 && (
              <AppText color="textSecondary" style={styles.emptyText}>
                {t('lines.empty')}
              </AppText>
            )}
            <Row>
              <Columns style={styles.addButtons}>
                <Button label={t('lines.add')} icon="add" variant="secondary" onPress={addLine} />
                <Button
                  label={t('lines.fromItems')}
                  icon="images-outline"
                  variant="secondary"
                  onPress={addItems}
                />
              </Columns>
              <IconButton
                label={t('lines.fromPhotos')}
                icon="camera-outline"
                background="primaryContainer"
                onPress={addPhotos}
              />
            </Row>
          </Card>
          {footer}
        </View>
      }
    />
  );
}

// The rows are list cells, so their card is drawn as a top piece, the rows and a bottom piece.
const useStyles = createThemedStyles((colors) => ({
  content: { padding: spacing.lg },
  cardTop: {
    height: radii.card * 2,
    marginTop: spacing.md,
    marginBottom: 10 - radii.card * 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  cardBottom: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  footer: { gap: spacing.md },
  addButtons: { flex: 1 },
  emptyText: { paddingBottom: spacing.xs, textAlign: 'center' },
}));
