"""A builder for the node tree of a Principled BSDF material."""

from collections.abc import Mapping

import bpy
from bpy.types import Node, NodeSocket

from scene.geometry import Point

Inputs = Mapping[str | int, object]


def parse_color(hex_color: str) -> list[float]:
    """Convert an sRGB color such as '#FFB22E' to linear RGBA."""
    return [(channel / 255) ** 2.2 for channel in bytes.fromhex(hex_color[1:])] + [1.0]


class ShaderGraph:
    def __init__(self, name: str) -> None:
        self.material = bpy.data.materials.new(name)
        self.material.use_nodes = True
        self.tree = self.material.node_tree
        self.surface = self.tree.nodes["Principled BSDF"]
        self.coordinates = self.add_node("TexCoord", {}).outputs
        # The per-object offset gives objects that share a material different patterns.
        object_offset = self.add_math("MULTIPLY", self.add_node("ObjectInfo", {}).outputs["Random"], 3)
        self.position = self.add_node("VectorMath", {0: self.coordinates["Object"], 1: object_offset}).outputs[0]

    def set_inputs(self, node: Node, inputs: Inputs) -> None:
        for key, value in inputs.items():
            if isinstance(value, NodeSocket):
                self.tree.links.new(value, node.inputs[key])
            else:
                node.inputs[key].default_value = parse_color(value) if isinstance(value, str) else value

    def set_surface(self, inputs: Inputs) -> None:
        self.set_inputs(self.surface, inputs)

    def set_output(self, shader: Node) -> None:
        self.set_inputs(self.tree.nodes["Material Output"], {"Surface": shader.outputs[0]})

    def add_node(self, node_type: str, inputs: Inputs, **properties: object) -> Node:
        node = self.tree.nodes.new(f"ShaderNode{node_type}")
        for name, value in properties.items():
            setattr(node, name, value)
        self.set_inputs(node, inputs)
        return node

    def add_math(self, operation: str, *operands: object) -> NodeSocket:
        return self.add_node("Math", dict(enumerate(operands)), operation=operation).outputs[0]

    def add_noise(self, frequency: float, detail: float = 0, axis_scale: Point = (1, 1, 1)) -> NodeSocket:
        vector = self.add_node("VectorMath", {0: self.position, 1: axis_scale}, operation="MULTIPLY").outputs[0]
        inputs: Inputs = {"Vector": vector, "Scale": frequency, "Detail": detail, "Roughness": 0.65}
        return self.add_node("TexNoise", inputs).outputs["Fac"]

    def add_ramp(self, factor: NodeSocket, stops: Mapping[float, str]) -> NodeSocket:
        node = self.add_node("ValToRGB", {"Fac": factor})
        elements = node.color_ramp.elements
        for index, (position, color) in enumerate(stops.items()):
            element = elements[index] if index < 2 else elements.new(position)
            element.position, element.color = position, parse_color(color)
        return node.outputs["Color"]

    def multiply_colors(self, first: object, second: object) -> NodeSocket:
        return self.add_node("MixRGB", {0: 1, 1: first, 2: second}, blend_type="MULTIPLY").outputs[0]

    def add_bump(self, height: NodeSocket, distance: float) -> None:
        self.set_surface({"Normal": self.add_node("Bump", {"Height": height, "Distance": distance}).outputs[0]})

    def add_translucency(self, color: str, fraction: float) -> None:
        translucent = self.add_node("BsdfTranslucent", {"Color": color}).outputs[0]
        self.set_output(self.add_node("MixShader", {0: fraction, 1: self.surface.outputs[0], 2: translucent}))
