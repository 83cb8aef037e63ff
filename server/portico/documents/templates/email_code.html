<table
  role="presentation"
  width="100%"
  cellpadding="0"
  cellspacing="0"
  style="margin-bottom: 16px"
>
  <tr>
    <td
      class="code text"
      align="center"
      style="
        padding: 16px 0;
        border-radius: 14px;
        background-color: #f1efff;
        font-family: $font_family;
        font-size: 32px;
        line-height: 40px;
        font-weight: 700;
        letter-spacing: 6px;
        color: #0f172a;
      "
    >
      $code
    </td>
  </tr>
</table>
