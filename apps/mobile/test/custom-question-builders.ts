export function buildCustomQuestion(id, fields = {}) {
  return { id, text: `Question ${id}?`, active: true, order: 0, ...fields };
}

/** Active questions whose ids are "1" to `count`, in that order. */
export function buildCustomQuestions(count) {
  return Array.from({ length: count }, (_, order) =>
    buildCustomQuestion(`${order + 1}`, { order }),
  );
}

export function buildCustomAnswer(questionId, date) {
  return {
    id: `${questionId}-${date}`,
    questionId,
    date,
    text: `Answer of ${date}`,
    questionText: buildCustomQuestion(questionId).text,
  };
}
