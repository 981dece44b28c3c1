// The editor's first card: client with suggestions, project and the two dates.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormField } from '@/components/fields/FormField';
import { Columns } from '@/components/Row';
import { listClientSuggestions } from '@/database/quoteQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { DateField } from './DateField';

// Longer text would be hidden in half a row.
const MAX_HALF_WIDTH_TEXT_LENGTH = 15;
const FULL_COLUMN_WIDTH = 280;

function ClientSuggestions({ clientText, quoteId, onPick }) {
  const { t } = useTranslation();
  const runQuery = useCallback(
    (connection) => listClientSuggestions(connection, clientText, quoteId),
    [clientText, quoteId],
  );
  const { data: suggestions = [] } = useDatabaseQuery([], runQuery);
  if (suggestions.length === 0) return null;

  return (
    <ChipGroup>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.client}
          label={suggestion.client}
          aria-label={t('quotes.useClient', { client: suggestion.client })}
          icon="add"
          onPress={() => onPick(suggestion)}
        />
      ))}
    </ChipGroup>
  );
}

export function QuoteClientCard({ quoteForm }) {
  const { t } = useTranslation();
  const { form, changeIssueDate } = quoteForm;
  const { id, client, project, issueDate, validUntil } = form.values;
  const [isTypingClient, setIsTypingClient] = useState(false);
  const hasLongText = Math.max(client.length, project.length) > MAX_HALF_WIDTH_TEXT_LENGTH;

  function fillClient({ client: name, clientAddress, paymentTerms }) {
    form.setValues({
      client: name,
      clientAddress,
      paymentTerms: paymentTerms || form.values.paymentTerms,
    });
    setIsTypingClient(false);
  }

  return (
    <Card>
      <Columns minColumnWidth={hasLongText ? FULL_COLUMN_WIDTH : undefined}>
        <FormField
          form={form}
          name="client"
          autoCapitalize="words"
          onChangeText={(text) => {
            form.setValues({ client: text });
            setIsTypingClient(true);
          }}
          onBlur={() => setIsTypingClient(false)}
        />
        <FormField form={form} name="project" />
      </Columns>
      {(isTypingClient || client === '') && (
        <ClientSuggestions clientText={client} quoteId={id} onPick={fillClient} />
      )}
      <Columns>
        <DateField label={t('fields.issueDate')} day={issueDate} onChange={changeIssueDate} />
        <DateField
          label={t('fields.validUntil')}
          day={validUntil}
          minimumDay={issueDate}
          errorCode={form.getErrorCode('validUntil')}
          onChange={(day) => form.setValues({ validUntil: day })}
        />
      </Columns>
    </Card>
  );
}
