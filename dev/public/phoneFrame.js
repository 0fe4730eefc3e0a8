// Room for the bezel and a gap on both sides.
const STAGE_MARGIN = 52;

/** Sizes the app's iframe from the panel's size and rotation, scaled down to fit the stage. */
export const connectPhoneFrame = ({
  stage,
  phone,
  sizeSelect,
  rotateButton,
}) => {
  let isLandscape = false;

  const layOutPhone = () => {
    const sides = sizeSelect.value.split('x').map(Number);
    const [width, height] = isLandscape ? sides.reverse() : sides;
    phone.style.width = `${width}px`;
    phone.style.height = `${height}px`;
    const scale = Math.min(
      1,
      stage.clientWidth / (width + STAGE_MARGIN),
      stage.clientHeight / (height + STAGE_MARGIN),
    );
    phone.style.transform = `translate(-50%, -50%) scale(${scale})`;
  };

  sizeSelect.addEventListener('change', layOutPhone);
  rotateButton.addEventListener('click', () => {
    isLandscape = !isLandscape;
    layOutPhone();
  });
  window.addEventListener('resize', layOutPhone);
  layOutPhone();
};
