export const plainStyle = {
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': '#EEF0F2' } }],
};

export const plainBaseMap = { getStyle: async () => ({ style: plainStyle }) };
