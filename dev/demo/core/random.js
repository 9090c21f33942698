const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A Lehmer generator, so that every load of the demo shop has the same trade. */
function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    isTrueWithChance: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
    /** Favours the first items of the list. */
    pickPopularItem: items => items[Math.floor(getFraction() ** 1.8 * items.length)],
  };
}

module.exports = { createRandom };
