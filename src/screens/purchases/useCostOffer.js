import { useState } from 'react';

import { useCostOfferReader } from '../../queries/purchases';

/**
 * `await askCostUpdate(lines)` gives the `update_cost` of a receipt of `lines`, or null if the user
 * closes the question. It asks only when a cost would change. Pass `sheetProps` to CostOfferSheet.
 */
export function useCostOffer() {
  const fetchCostOffers = useCostOfferReader();
  const [question, setQuestion] = useState({ offers: [], resolve: null });

  async function askCostUpdate(lines) {
    const costLines = lines
      .filter(line => line.qty > 0 && line.unit_cost)
      .map(line => ({ variant_id: line.variant_id, qty: line.qty, unit_cost: line.unit_cost }));
    const offers = costLines.length > 0 ? await fetchCostOffers(costLines) : [];
    return offers.length > 0 ? new Promise(resolve => setQuestion({ offers, resolve })) : false;
  }

  function answerQuestion(shouldUpdate) {
    question.resolve?.(shouldUpdate);
    setQuestion({ ...question, resolve: null });
  }

  return {
    askCostUpdate,
    sheetProps: {
      isVisible: question.resolve !== null,
      offers: question.offers,
      onAnswer: answerQuestion,
    },
  };
}
