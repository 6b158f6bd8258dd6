<resources>
    <color name="header">#4A2117</color>
    <color name="primary">#FF9A7D</color>
</resources>
