const {Modal} = require('react-native');
const {setModalDetector} = require('./modalRule');

const DISMISSAL_DURATION_MS = 20;
let presentedCount = 0;
setModalDetector(() => presentedCount > 0);

const isVisible = ({visible = true}) => visible;

function updatePresentation(modal, wasPresented, isPresented) {
  if (isPresented && !wasPresented) {
    presentedCount++;
  } else if (wasPresented && !isPresented) {
    setTimeout(() => {
      presentedCount--;
      if (!modal.isUnmounted) {
        modal.props.onDismiss?.();
      }
    }, DISMISSAL_DURATION_MS);
  }
}

// The preset's Modal never calls onDismiss. These methods dismiss it asynchronously, as iOS does.
Object.assign(Modal.prototype, {
  componentDidMount() {
    updatePresentation(this, false, isVisible(this.props));
  },
  componentDidUpdate(previousProps) {
    updatePresentation(this, isVisible(previousProps), isVisible(this.props));
  },
  componentWillUnmount() {
    this.isUnmounted = true;
    updatePresentation(this, isVisible(this.props), false);
  },
});
