import AnswerGrid from './AnswerGrid';

/** The grid for an item that has `options` and a `correctIndex`. */
export default function ItemChoices({ turn: { item, answer, isCounted, respond }, german }) {
  return (
    <AnswerGrid
      german={german}
      options={item.options}
      correctIndex={item.correctIndex}
      pickedIndex={answer?.response}
      isLocked={isCounted}
      onPick={respond}
    />
  );
}
