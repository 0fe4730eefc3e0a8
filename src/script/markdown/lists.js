const BULLET = '• ';
const MAX_LIST_LEVEL = 8;
// An item nests under the previous one when it is indented by at least this much more.
const MIN_NESTING_COLUMNS = 2;

/** Creates the tracker of list nesting and numbering. */
export const createListTracker = () => {
  // The latest item at each open level, outermost first.
  const openItems = [];

  /** Closes the items that a line at `indent` is not nested in, and returns the outermost. */
  const closeItems = indent => {
    let closedItem = null;
    while (
      openItems.length > 0 &&
      indent < openItems.at(-1).indent + MIN_NESTING_COLUMNS
    ) {
      closedItem = openItems.pop();
    }
    return closedItem;
  };

  /** Returns the depth of the innermost open item from 0, or -1 outside a list. */
  const getLevel = () => Math.min(openItems.length - 1, MAX_LIST_LEVEL);

  /** Opens the item that starts on a line and returns the marker to show for it. */
  const openItem = ({ indent, listMarker }) => {
    const previousItem = closeItems(indent);
    const writtenNumber = Number.parseInt(listMarker, 10);
    // Markdown lets a writer number every item "1.".
    const shownNumber =
      previousItem?.writtenNumber === writtenNumber
        ? previousItem.shownNumber + 1
        : writtenNumber;
    openItems.push({ indent, writtenNumber, shownNumber });
    return Number.isNaN(shownNumber) ? BULLET : `${shownNumber}. `;
  };

  return { closeItems, getLevel, openItem };
};
