<dt>The card provider</dt>
<dd>
  If you pay by card, you type the card into the provider's form, and your bank
  may ask you to confirm. The provider also gets your name, the amount and
  references to the invoice and the payment. Portico never receives the card
  number.
</dd>
