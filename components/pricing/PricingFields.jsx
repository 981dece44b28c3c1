// The markup, shipping, tax and fee fields of the Calculator and the pricing sheet.
import { OptionalNumberField } from '../fields/FormField';
import { Columns } from '../Row';

export function PricingFields({ form, currency, showsTax = true }) {
  return (
    <>
      <Columns>
        <OptionalNumberField form={form} name="markupPct" unit="%" />
        <OptionalNumberField form={form} name="shipping" unit={currency} />
      </Columns>
      <Columns>
        {showsTax && <OptionalNumberField form={form} name="taxPct" unit="%" />}
        <OptionalNumberField form={form} name="feePct" unit="%" />
      </Columns>
    </>
  );
}
