import AnswerGrid from './AnswerGrid';

/** The grid for an item that has `options` and a `correctIndex`. */
export default function ItemChoices({ turn: { item, answer, respond }, german }) {
  return (
    <AnswerGrid
      german={german}
      options={item.options}
      correctIndex={item.correctIndex}
      pickedIndex={answer?.response}
      onPick={respond}
    />
  );
}
